import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';
import { Hint } from './Hint';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  title?: string;
  /** A TextButton at the end of the title's line. */
  action?: ReactNode;
  hint?: string;
}

export function Section({ title, action, hint, onLayout, children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, !!action && styles.sectionWithAction]} onLayout={onLayout}>
      {!!title && (
        <View style={[styles.header, !!action && styles.headerWithAction]}>
          <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
      {!!hint && <Hint>{hint}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: 2 },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
  // The action's touch target is taller than the title; the margins absorb the difference.
  sectionWithAction: { marginTop: -spacing.md },
  headerWithAction: { marginBottom: -spacing.md },
});
