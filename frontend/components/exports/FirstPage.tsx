import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card, Row, Sheet, Stack, Text, Touchable } from '@/components/ui';
import { isStationery } from '@/domain/documents';
import { pageSize } from '@/domain/documents/page/paper';
import type { ExportSettings } from '@/domain/documents/settings';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/theme';
import { PAPER } from '@/theme/paper';

import { PagePicture } from './PagePicture';
import type { ChosenTables } from './useChosenTables';
import { useProof } from './useProof';

interface FirstPageProps {
  settings: ExportSettings;
  tableIds: ChosenTables;
}

/** What will come out: the first page, which a tap enlarges, and how many there are. */
export function FirstPage({ settings, tableIds }: FirstPageProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const proof = useProof(settings, tableIds);
  const [isEnlarged, setEnlarged] = useState(false);
  const { document, planLayout, paper, orientation } = settings;
  const { width, height } = pageSize(settings);
  const about = document === 'floorPlan' && planLayout !== 'oneSheet' ? planLayout : document;
  const length = proof
    ? t(isStationery(document) ? 'documents.proof.sheets' : 'documents.proof.pages', {
        count: proof.pageCount,
      })
    : t('documents.proof.waiting');
  const page = (
    <View aria-hidden pointerEvents="none" style={[styles.paper, { aspectRatio: width / height }]}>
      {proof ? <PagePicture svg={proof.firstPage} /> : <ActivityIndicator color={PAPER.quiet} />}
    </View>
  );

  return (
    <Card>
      <Row gap="md" style={styles.row}>
        <Touchable
          label={t('documents.proof.enlarge')}
          onPress={() => setEnlarged(true)}
          style={styles.thumbnail}
        >
          {page}
        </Touchable>
        <Stack gap="xs" grow>
          <Text variant="heading" aria-live="polite">
            {length}
          </Text>
          <Text variant="meta" tone="quiet">
            {`${t(`documents.paperName.${paper}`)} · ${t(`documents.orientation.${orientation}`)}`}
          </Text>
          <Text variant="small">{t(`documents.about.${about}`)}</Text>
        </Stack>
      </Row>
      {isEnlarged && (
        <Sheet title={t('documents.proof.title')} subtitle={length} onClose={() => setEnlarged(false)}>
          {page}
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  thumbnail: { width: '46%', maxWidth: 240 },
  paper: {
    width: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: PAPER.white,
  },
}));
