import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Chip,
  ChipGroup,
  Dropdown,
  IconButton,
  Row,
  SearchField,
  Sheet,
  Stack,
} from '@/components/ui';
import { type GuestFilters, type Sort, SORTS } from '@/domain/guests/listing';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { type FilterChoice, filterChoices } from './filterChoices';

export interface ListView {
  query: string;
  sort: Sort;
  filters: GuestFilters;
}

interface ListControlsProps {
  view: ListView;
  onChange: (view: ListView) => void;
  shownCount: number;
}

/** The search box, the sheet of sorts and filters, and a chip to remove each filter in force. */
export function ListControls({ view, onChange, shownCount }: ListControlsProps): ReactElement {
  const t = useT();
  const { groups, circles } = useEvent();
  const [isOpen, setOpen] = useState(false);
  const choices = useMemo(() => filterChoices({ groups, circles }, t), [groups, circles, t]);
  const chosen = ({ key, options }: FilterChoice): number =>
    options.findIndex(({ value }) => value === view.filters[key]);
  const choose = ({ key, options }: FilterChoice, index: number): void =>
    onChange({ ...view, filters: { ...view.filters, [key]: options[index]?.value } });
  const active = choices.filter((choice) => chosen(choice) >= 0);

  const picker = (choice: FilterChoice): ReactElement => (
    <Dropdown
      key={choice.key}
      grow
      label={choice.label}
      options={[
        { value: -1, label: t('guests.list.all') },
        ...choice.options.map(({ label }, value) => ({ value, label })),
      ]}
      value={chosen(choice)}
      onChange={(index) => choose(choice, index)}
    />
  );

  return (
    <Stack gap="xs" style={styles.controls}>
      <Row>
        <SearchField
          grow
          label={t('guests.list.search')}
          value={view.query}
          onChangeText={(query) => onChange({ ...view, query })}
        />
        <IconButton
          filled
          icon="options-outline"
          tone={active.length > 0 ? 'action' : 'text'}
          label={t('guests.list.sortAndFilter')}
          onPress={() => setOpen(true)}
        />
      </Row>
      {active.length > 0 && (
        <Row wrap gap="none" style={styles.chips}>
          {active.map((choice) => (
            <Chip
              key={choice.key}
              selected
              icon="close"
              label={choice.options[chosen(choice)].label}
              onPress={() => choose(choice, -1)}
            />
          ))}
        </Row>
      )}
      {isOpen && (
        <Sheet
          title={t('guests.list.sortAndFilter')}
          onClose={() => setOpen(false)}
          footer={
            <Button
              variant="primary"
              label={t('guests.list.show', { count: shownCount })}
              onPress={() => setOpen(false)}
            />
          }
        >
          <ChipGroup
            label={t('guests.list.sortBy')}
            options={SORTS.map((value) => ({ value, label: t(`guests.field.${value}`) }))}
            value={view.sort}
            onChange={(sort) => onChange({ ...view, sort })}
          />
          <Row>{choices.slice(0, 2).map(picker)}</Row>
          <Row>{choices.slice(2, 4).map(picker)}</Row>
          {choices.length > 4 && <Row>{choices.slice(4).map(picker)}</Row>}
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingBottom: space.xs },
  chips: { columnGap: space.sm },
});
