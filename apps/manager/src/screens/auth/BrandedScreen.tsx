import { Column, Logo, Screen, ScrollContent, spacing, Text } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface BrandedScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of a first screen outside the drawer: logo, headline and scrolling content. */
export function BrandedScreen({ title, subtitle, children }: BrandedScreenProps): ReactNode {
  return (
    <Screen variant="plain">
      <ScrollContent style={styles.content}>
        <Logo size={64} />
        <Column gap="sm" style={styles.headline}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: 48 },
  headline: { marginVertical: spacing.sm },
});
