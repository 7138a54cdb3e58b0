import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import type { ZoneLabel } from '../../functions/listZoneLabels';
import { fetchZoneLabels, formatLabelName } from './zoneLabels';

export const CONTROL_STYLE: CSSProperties = { margin: '6px 6px 0 0', padding: '8px 12px' };

/** Presents one of the emulator's labels, or any other payload, as if it were held to the camera. */
export function LabelPicker({ onPayload }: { onPayload: (payload: string) => void }): ReactNode {
  const [labels, setLabels] = useState<ZoneLabel[]>([]);
  const [payload, setPayload] = useState('');

  useEffect(() => {
    void fetchZoneLabels().then(setLabels);
  }, []);

  return (
    <>
      <div>Hold a label up to the scanner:</div>
      <div style={{ maxHeight: 110, overflow: 'auto' }}>
        {labels.map((label) => (
          <button
            key={label.zoneId}
            title={label.organizationName}
            style={CONTROL_STYLE}
            onClick={() => onPayload(label.tagUri)}
          >
            {formatLabelName(label)}
          </button>
        ))}
      </div>
      <div style={{ display: 'flex' }}>
        <input
          aria-label="QR payload"
          placeholder="Any QR payload or access link"
          value={payload}
          onChange={(event) => setPayload(event.target.value)}
          style={{ ...CONTROL_STYLE, flex: 1, minWidth: 0 }}
        />
        <button style={CONTROL_STYLE} onClick={() => onPayload(payload)}>
          Hold up
        </button>
      </div>
    </>
  );
}
