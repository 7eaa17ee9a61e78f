import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { readFrom } from '@/services/screenReader';
import { motion } from '@/theme';

import { Text } from './Text';

/** The title of a sheet or dialog. A screen reader moves to it, and so says what has opened. */
export function OpeningTitle({ title, lines }: { title: string; lines?: number }): ReactElement {
  const heading = useRef<View>(null);
  useEffect(() => {
    // Not sooner: a phone builds the view only after this effect, and skips one that is still sliding in.
    const timer = setTimeout(() => heading.current && readFrom(heading.current), motion.sheet);
    return () => clearTimeout(timer);
  }, [title]);
  return (
    <View ref={heading} accessible role="heading" tabIndex={-1} style={styles.unringed}>
      <Text variant="heading" numberOfLines={lines}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ unringed: { outlineWidth: 0, outlineStyle: 'solid' } });
