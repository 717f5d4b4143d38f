import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SheetContent } from '../../components/SheetContent';
import { SheetHeader } from '../../components/SheetHeader';
import { SheetPanel } from '../../components/SheetPanel';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackButton } from '../../hooks/useBackButton';

/** Not a ModalSheet, because iOS cannot present a modal screen while one is being dismissed. */
export function AddPropertySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useBackButton(onClose);

  function openScreen(routeName: 'Setup' | 'RedeemInvite'): void {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <SheetPanel backdrop onClose={onClose}>
      <SheetContent>
        <SheetHeader title={t('properties.add.title')} onClose={onClose} />
        <RowGroup>
          <ListRow
            title={t('properties.add.create')}
            subtitle={t('properties.add.createHint')}
            leading={<IconDisc icon="home-outline" />}
            chevron
            onPress={() => openScreen('Setup')}
          />
          <ListRow
            title={t('properties.add.redeem')}
            subtitle={t('properties.add.redeemHint')}
            leading={<IconDisc icon="mail-open-outline" tone="success" />}
            chevron
            onPress={() => openScreen('RedeemInvite')}
          />
        </RowGroup>
      </SheetContent>
    </SheetPanel>
  );
}
