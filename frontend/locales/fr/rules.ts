import type { Messages } from '../types';

export const rules: Messages<'rules'> = {
  overfull: { one: '%{table} a %{count} invité de trop', other: '%{table} a %{count} invités de trop' },
  noChair: {
    one: '%{table} : %{count} invité sans chaise',
    other: '%{table} : %{count} invités sans chaise',
  },
  separation: '%{table} réunit %{names} malgré leur séparation',
  outsider: {
    one: '%{names} occupe une place réservée à « %{circle} » (%{table})',
    other: '%{names} occupent des places réservées à « %{circle} » (%{table})',
  },
  unseated: '%{name} n’a pas de place',
  split: 'Le groupe « %{group} » est divisé',
  sameTable: '%{a} et %{b} ne sont pas à la même table',
  beside: '%{a} n’est pas à côté de %{b}',
  notBeside: '%{a} est trop près de %{b}',
  near: { one: '%{names} est trop loin %{place}', other: '%{names} sont trop loin %{place}' },
  far: { one: '%{names} est trop près %{place}', other: '%{names} sont trop près %{place}' },
  reservation: {
    one: '%{names} n’est pas à une table réservée à « %{circle} »',
    other: '%{names} ne sont pas à une table réservée à « %{circle} »',
  },
  child: '%{name} n’a aucun adulte de son groupe à sa table (%{table})',
  stranded: '%{name} ne connaît personne à sa table (%{table})',
  strandedNearby: '%{name} ne connaît personne à portée de voix (%{table})',
  thin: {
    one: '%{table} n’a que %{count} invité pour %{seats} places',
    other: '%{table} n’a que %{count} invités pour %{seats} places',
  },
};
