import { LOOPBACK_HOST, PORTS } from '../../../dev/environment';

/** The mail that the local SMTP server received for `address`, oldest first. */
export async function listMail(address) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.mailInbox}/?to=${encodeURIComponent(address)}`,
  );
  return response.json();
}
