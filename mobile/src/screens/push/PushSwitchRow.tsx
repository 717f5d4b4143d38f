import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PropertySummary } from '../../api/generated';
import { RequestError } from '../../components/RequestError';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetPushEnabled } from '../../hooks/push';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';

export function PushSwitchRow({ property }: { property: PropertySummary }): ReactElement {
  const isOnline = useIsOnline();
  const update = useSetPushEnabled(property);
  return (
    <>
      <SwitchRow
        title={property.name}
        value={update.isPending ? update.variables : property.pushEnabled}
        disabled={!isOnline || update.isPending}
        onChange={(pushEnabled) => update.mutate(pushEnabled)}
      />
      {update.isError && (
        <View style={styles.error}>
          <RequestError error={update.error} onRetry={() => update.mutate(update.variables)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
