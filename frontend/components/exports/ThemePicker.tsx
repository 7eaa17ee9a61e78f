import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { FieldLabel, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { fontFamily } from '@/domain/documents/page/html';
import { PAPER_THEMES, SWATCH, swatchDecoration } from '@/domain/documents/themes';
import type { PaperTheme } from '@/domain/documents/themes/theme';
import { useT } from '@/hooks/useT';
import { radius, space, themedStyles } from '@/theme';

const TYPE_SAMPLE = 'Aa';

function Swatch({ theme }: { theme: PaperTheme }): ReactElement {
  const styles = useStyles();
  const type = { fontFamily: fontFamily(theme.faces.title), color: theme.palette.ink };
  return (
    <LinearGradient aria-hidden colors={theme.palette.ground} style={styles.paper}>
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={swatchDecoration(theme)} width="100%" height="100%" />
      </View>
      <Text allowFontScaling={false} centered={theme.anchor === 'middle'} style={[styles.sample, type]}>
        {TYPE_SAMPLE}
      </Text>
    </LinearGradient>
  );
}

export function ThemePicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (theme: number) => void;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  const label = t('documents.choice.theme');
  return (
    <Stack gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <Row role="radiogroup" aria-label={label} gap="none" style={styles.group}>
        {PAPER_THEMES.map((theme, index) => {
          const isChosen = value === index + 1;
          const name = t(`documents.theme.${theme.name}`);
          return (
            <Touchable
              key={theme.name}
              role="radio"
              label={name}
              aria-checked={isChosen}
              onPress={() => onChange(index + 1)}
              style={styles.option}
            >
              <View style={[styles.ring, isChosen && styles.chosen]}>
                <Swatch theme={theme} />
                {isChosen && (
                  <View style={styles.tick}>
                    <Icon name="checkmark" size={14} tone="inverse" />
                  </View>
                )}
              </View>
              <Text variant="meta" tone={isChosen ? 'action' : 'quiet'} centered>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { alignItems: 'flex-start' },
  option: { flex: 1, maxWidth: 104, gap: space.xs },
  ring: { padding: 2, borderRadius: 8, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.action },
  paper: {
    aspectRatio: SWATCH.width / SWATCH.height,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sample: { marginHorizontal: '20%', marginBottom: '16%', fontSize: 22, lineHeight: 28 },
  tick: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
