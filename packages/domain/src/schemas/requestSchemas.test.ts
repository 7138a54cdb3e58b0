import { requestSchemas } from './requestSchemas';

const member = { memberId: 'm1', name: 'Rosa', phone: '2025550142', siteIds: [], language: 'es' };
const schedule = {
  scheduleId: 's1',
  siteId: 'site1',
  zoneIds: ['z1'],
  daysOfWeek: [1],
  windowStart: '08:00',
  windowEnd: '18:00',
  intervalMin: 120,
  graceMin: 10,
  active: true,
};

function parseMember(overrides) {
  return requestSchemas.saveMember.validateSync({ ...member, ...overrides });
}

function parseSchedule(overrides) {
  return requestSchemas.saveSchedule.validateSync({ ...schedule, ...overrides });
}

test.each(['(202) 555-0142', '+52 55 1234 5678', '(+34) 612.345.678', '202\u2011555\u20110142'])(
  'accepts the phone %s',
  (phone) => {
    expect(parseMember({ phone }).phone).toBe(phone);
  },
);

test('removes the direction marks around a phone copied from contacts', () => {
  expect(parseMember({ phone: '\u202A+1 202 555 0142\u202C' }).phone).toBe('+1 202 555 0142');
});

test('trims and lower-cases an email', () => {
  expect(parseMember({ email: ' Rosa@Example.com ' }).email).toBe('rosa@example.com');
});

test.each([
  [{ phone: ' ', email: '' }, 'contact_required'],
  [{ phone: 'call me' }, 'phone_invalid'],
  [{ email: 'rosa@example' }, 'email_invalid'],
  [{ name: '  ' }, 'required'],
  [{ name: 'x'.repeat(81) }, 'name_too_long'],
  [{ name: 7 }, 'must be a `string` type'],
  [{ memberId: 'users/abc' }, 'id_invalid'],
])('rejects the member fields %j', (overrides, expectedMessage) => {
  expect(() => parseMember(overrides)).toThrow(expectedMessage);
});

test.each([
  [{ windowStart: '22:00', windowEnd: '02:00' }, 'window_end_before_start'],
  [{ endsNextDay: true }, 'window_too_long'],
  [{ intervalMin: 14 }, 'interval_out_of_range'],
  [{ intervalMin: 1441 }, 'interval_out_of_range'],
  [{ intervalMin: 15, graceMin: 16 }, 'grace_exceeds_interval'],
  [{ intervalMin: null, graceMin: 241 }, 'grace_out_of_range'],
  [{ zoneIds: [] }, 'zones_required'],
  [{ daysOfWeek: ['1'] }, 'must be a `number` type'],
  [{ zoneIds: [1] }, 'must be a `string` type'],
])('rejects the schedule fields %j', (overrides, expectedMessage) => {
  expect(() => parseSchedule(overrides)).toThrow(expectedMessage);
});

test('accepts a window of 24 hours that ends the next day', () => {
  expect(parseSchedule({ windowEnd: '08:00', endsNextDay: true }).windowEnd).toBe('08:00');
});
