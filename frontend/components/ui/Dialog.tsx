import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useT } from '@/hooks/useT';
import { useDialog } from '@/stores/dialog';
import { space } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Layout';
import { ModalFrame } from './ModalFrame';
import { OpeningTitle } from './OpeningTitle';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the question that `ask` is waiting on. */
export function Dialog(): ReactElement | null {
  const t = useT();
  const question = useDialog((state) => state.waiting[0]);
  if (!question) return null;
  const { title, message, answers, cancelLabel, settle } = question;
  return (
    <Overlay>
      <ModalFrame key={title} label={title} onClose={() => settle(null)} placement="centre">
        <Card style={styles.card}>
          <ScrollView contentContainerStyle={styles.content}>
            <OpeningTitle title={title} />
            {Boolean(message) && <Text tone="quiet">{message}</Text>}
            <Stack gap="sm" style={styles.answers}>
              {answers.map(({ value, label, destructive }, index) => (
                <Button
                  key={value}
                  label={label}
                  variant={destructive ? 'danger' : index === 0 ? 'primary' : 'outline'}
                  onPress={() => settle(value)}
                />
              ))}
              <Button label={cancelLabel ?? t('common.cancel')} onPress={() => settle(null)} />
            </Stack>
          </ScrollView>
        </Card>
      </ModalFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 20 },
  content: { gap: space.sm },
  answers: { marginTop: space.sm },
});
