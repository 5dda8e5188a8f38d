import { space, type ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { OutgoingFile } from '../../services/files/contract';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { Text } from '../common/Text';
import { View } from '../common/View';

interface ExportCardProps {
  kind: 'backup' | 'tasks' | 'contacts';
  icon: LucideIconData;
  color: ColorName;
  /** What the file will hold. Empty if there is nothing to export. */
  contents: string;
  write(): OutgoingFile;
}

export function ExportCard({ kind, icon, color, contents, write }: ExportCardProps) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { notify } = useFeedback();
  const [isBusy, setBusy] = useState(false);

  async function share() {
    setBusy(true);
    try {
      await files.share(write());
    } catch {
      notify({ message: t('transfer.export.failed') });
    }
    setBusy(false);
  }

  return (
    <Card>
      <View style={styles.head}>
        <IconBadge icon={icon} color={color} size={40} />
        <View style={styles.titles}>
          <Text heading={2} variant="cardTitle">
            {t(`transfer.export.${kind}.title`)}
          </Text>
          <Text variant="caption" color="muted">
            {contents || t('transfer.export.nothing')}
          </Text>
        </View>
      </View>
      <Text color="muted">{t(`transfer.export.${kind}.about`)}</Text>
      <Button
        variant={kind === 'backup' ? 'primary' : 'outline'}
        label={t(`transfer.export.${kind}.action`)}
        busy={isBusy}
        disabled={!contents}
        onPress={share}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  titles: { flex: 1, minWidth: 120 },
});
