import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useT } from '@/hooks/useT';
import { useLibrary } from '@/stores/library';
import { saveNow } from '@/stores/persistence';
import { space, themedStyles } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Stays on every screen from a failed write until the changes are stored. */
export function SaveFailure(): ReactElement | null {
  const styles = useStyles();
  const t = useT();
  const hasFailed = useLibrary((state) => state.saveFailed);
  useAnnouncement(hasFailed ? t('events.saveFailed') : null);
  if (!hasFailed) return null;
  return (
    <Row role="alert" style={styles.strip}>
      <Icon name="alert-circle" tone="danger" />
      <Text variant="small" style={styles.message}>
        {t('events.saveFailed')}
      </Text>
      <Button variant="link" compact label={t('common.retry')} onPress={saveNow} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { paddingHorizontal: space.md, paddingVertical: space.xs, backgroundColor: colors.tint.danger },
  message: { flex: 1 },
}));
