import type { Messages } from '../types';

export const rules: Messages<'rules'> = {
  overfull: {
    one: '%{table} tiene %{count} invitado de más',
    other: '%{table} tiene %{count} invitados de más',
  },
  noChair: { one: '%{table}: %{count} invitado sin silla', other: '%{table}: %{count} invitados sin silla' },
  separation: '%{names} comparten %{table} pese a su separación',
  outsider: {
    one: '%{names} está en %{table}, reservada para «%{circle}»',
    other: '%{names} están en %{table}, reservada para «%{circle}»',
  },
  unseated: '%{name} no tiene asiento',
  split: 'El grupo «%{group}» está dividido',
  sameTable: '%{a} y %{b} no están en la misma mesa',
  beside: '%{a} no está al lado de %{b}',
  notBeside: '%{a} está demasiado cerca de %{b}',
  near: { one: '%{names} está demasiado lejos %{place}', other: '%{names} están demasiado lejos %{place}' },
  far: { one: '%{names} está demasiado cerca %{place}', other: '%{names} están demasiado cerca %{place}' },
  reservation: {
    one: '%{names} no está en una mesa reservada para «%{circle}»',
    other: '%{names} no están en una mesa reservada para «%{circle}»',
  },
  child: '%{name} no tiene a ningún adulto de su grupo en %{table}',
  stranded: '%{name} no conoce a nadie en %{table}',
  strandedNearby: '%{name} no tiene cerca a nadie conocido en %{table}',
  thin: {
    one: '%{table} solo tiene %{count} invitado para %{seats} asientos',
    other: '%{table} solo tiene %{count} invitados para %{seats} asientos',
  },
};
