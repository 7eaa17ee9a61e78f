import { memo, type ReactElement } from 'react';

import { Icon, Row, Stack, Text } from '@/components/ui';
import type { Preview } from '@/domain/seating/preview/preview';
import { verdictOf } from '@/domain/seating/preview/verdict';
import { useT } from '@/hooks/useT';

export const Verdict = memo(function Verdict({ preview }: { preview: Preview }): ReactElement {
  const { headline, summary, proof } = verdictOf(preview, useT());
  return (
    <Stack gap="none">
      <Text role="heading" variant="title">
        {headline}
      </Text>
      {summary !== '' && (
        <Text variant="small" tone="quiet">
          {summary}
        </Text>
      )}
      {proof !== null && (
        <Row gap="xs">
          <Icon name="checkmark-circle" size={16} tone="success" />
          <Text variant="small" tone="success">
            {proof}
          </Text>
        </Row>
      )}
    </Stack>
  );
});
