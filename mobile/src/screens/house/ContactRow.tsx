import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { EmergencyContact } from '../../api/generated';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getPhoneUrl } from '../../lib/phone';
import { useToast } from '../../store/toast';
import { spacing } from '../../theme';

export function ContactRow({ contact }: { contact: EmergencyContact }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { label, phone, note } = contact;

  function startCall(): void {
    Linking.openURL(getPhoneUrl(phone)).catch(() =>
      toast.showError(t('house.contacts.callFailed', { phone })),
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('house.contacts.call', { label, phone })}
        onPress={startCall}
        style={styles.callButton}
      >
        <View style={styles.labels}>
          <Text weight="medium">{label}</Text>
          <Text weight="medium" color="accent">
            {phone}
          </Text>
        </View>
        <IconDisc icon="call" tone="success" />
      </Touchable>
      {!!note && (
        <Text selectable variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  callButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
