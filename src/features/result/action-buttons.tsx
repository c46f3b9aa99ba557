import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { SPACING } from '@/ui/theme/metrics';

interface ActionButtonsProps {
  onEdit: () => void;
  onShare: () => void;
}

export function ActionButtons({ onEdit, onShare }: ActionButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('result.editValues')}
        icon={Pencil}
        onPress={onEdit}
        style={styles.button}
      />
      <Button label={t('result.shareResult')} icon={Share} onPress={onShare} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
