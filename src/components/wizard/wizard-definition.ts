import type { ComponentType } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type {
  AcSnapshot,
  HeatingSnapshot,
  HeatPumpSnapshot,
  PvSnapshot,
  QuoteContext,
  QuoteSnapshot,
  QuoteType,
} from '@/core/quotes/types';
import type { AcValues } from '@/core/wizard/ac-form';
import type { HeatPumpValues } from '@/core/wizard/heat-pump-form';
import type { HeatingValues } from '@/core/wizard/heating-form';
import type { PvValues } from '@/core/wizard/pv-form';
import type { QuoteForm } from '@/core/wizard/quote-form';
import type { Localizer } from '@/ui/i18n/localizer';

/** The answers so far. `inputs` and `snapshot` are null until every answer is valid. */
export type WizardState<Values, Snapshot extends QuoteSnapshot> = {
  values: Values;
  inputs: Snapshot['inputs'] | null;
  snapshot: Snapshot | null;
  context: QuoteContext;
};

type StepProps<Values extends FieldValues, Snapshot extends QuoteSnapshot> = WizardState<
  Values,
  Snapshot
> & { form: UseFormReturn<Values, unknown, Snapshot['inputs']> };

type WizardStep<Values extends FieldValues, Snapshot extends QuoteSnapshot> = {
  Content: ComponentType<StepProps<Values, Snapshot>>;
  /** An error in one of these blocks "Next". */
  fields: (keyof Values)[];
  /** Whether these answers leave nothing for the later steps to ask. */
  isFinal?: (values: Values) => boolean;
};

/** What one calculator contributes to the wizard. */
export type WizardDefinition<Values extends FieldValues, Snapshot extends QuoteSnapshot> = {
  type: QuoteType;
  form: QuoteForm<Values, Snapshot['inputs']>;
  steps: WizardStep<Values, Snapshot>[];
  createInitialValues: (localizer: Localizer) => Values;
  calculate: (inputs: Snapshot['inputs'], context: QuoteContext) => Snapshot;
  /** The running figure, in watts; null while it is unknown. */
  getSizeW: (state: WizardState<Values, Snapshot>) => number | null;
};

export type HeatPumpStepProps = StepProps<HeatPumpValues, HeatPumpSnapshot>;
export type PvStepProps = StepProps<PvValues, PvSnapshot>;
export type AcStepProps = StepProps<AcValues, AcSnapshot>;
export type HeatingStepProps = StepProps<HeatingValues, HeatingSnapshot>;
