import { createStylesHook, Notice, radii, spacing, Text } from '@tidystamp/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewfinderProps } from '../device/deviceAdapters';
import { playHaptic } from '../device/haptics';
import { useDependencies } from '../hooks/useDependencies';
import { usePayloadLatch } from '../hooks/usePayloadLatch';

const REJECTION_DURATION_MS = 6_000;

export interface CodeReaderOptions {
  instruction: string;
  /** Shown when `acceptPayload` resolves to false. */
  rejectionMessage: string;
  acceptPayload: (payload: string) => Promise<boolean>;
}

export function CodeReader({
  instruction,
  rejectionMessage,
  acceptPayload,
  ...viewfinderProps
}: CodeReaderOptions & Omit<ViewfinderProps, 'onPayload'>): ReactNode {
  const styles = useStyles();
  const { Viewfinder } = useDependencies().deviceAdapters.camera;
  const [rejectedAtMs, setRejectedAtMs] = useState<number | null>(null);

  const handlePayload = usePayloadLatch(async (payload) => {
    if (await acceptPayload(payload)) return;
    playHaptic('Error');
    setRejectedAtMs(Date.now());
  });

  useEffect(() => {
    if (rejectedAtMs === null) return;
    const timer = setTimeout(() => setRejectedAtMs(null), REJECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [rejectedAtMs]);

  return (
    <>
      <Viewfinder {...viewfinderProps} onPayload={handlePayload} />
      <View style={styles.overlay}>
        <View style={styles.frame} />
        <View style={styles.message}>
          {rejectedAtMs === null ? (
            <Text variant="large" color="white" align="center" style={styles.instruction}>
              {instruction}
            </Text>
          ) : (
            <Notice message={rejectionMessage} />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  frame: {
    width: '70%',
    maxWidth: 320,
    maxHeight: 320,
    aspectRatio: 1,
    borderWidth: 4,
    borderRadius: 28,
    borderColor: palette.accent,
  },
  message: { minHeight: 80, maxWidth: '100%' },
  instruction: {
    maxWidth: 320,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: palette.backdrop,
  },
}));
