import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { QuoteContext, QuoteSnapshot } from '@/core/quotes/types';
import { validateValues } from '@/core/wizard/quote-form';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { navigateBack } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { useAndroidBack } from '@/ui/layout/use-android-back';

import { useWizardForm } from './use-wizard-form';
import type { WizardDefinition } from './wizard-definition';
import { WizardFooter } from './wizard-footer';
import { WizardHeader } from './wizard-header';

export type WizardProgress<Values> = { values: Values; stepIndex: number };

type WizardProps<Values extends FieldValues, Snapshot extends QuoteSnapshot> = {
  definition: WizardDefinition<Values, Snapshot>;
  context: QuoteContext;
  initialProgress: WizardProgress<Values>;
  finishLabel: string;
  /** Shown above the step that the wizard opens on. */
  notice?: ReactNode;
  /** Stores every change. Without it, leaving an edited wizard asks first. */
  onProgress?: (progress: WizardProgress<Values>) => void;
  onFinish: (snapshot: Snapshot) => unknown;
};

function hasError(step: { fields: PropertyKey[] }, invalidFields: PropertyKey[]): boolean {
  return step.fields.some((field) => invalidFields.includes(field));
}

export function Wizard<Values extends FieldValues, Snapshot extends QuoteSnapshot>({
  definition,
  context,
  initialProgress,
  finishLabel,
  notice,
  onProgress,
  onFinish,
}: WizardProps<Values, Snapshot>): ReactElement {
  const { steps, type } = definition;
  const [stepIndex, setStepIndex] = useState(initialProgress.stepIndex);
  const { form, state, invalidFields } = useWizardForm({
    definition,
    context,
    initialValues: initialProgress.values,
    onChange: (values) => onProgress?.({ values, stepIndex }),
  });

  const step = steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside the ${type} wizard`);

  const isFinal = stepIndex === steps.length - 1 || step.isFinal?.(state.values) === true;

  function showStep(index: number): void {
    Keyboard.dismiss();
    setStepIndex(index);
    onProgress?.({ values: structuredClone(form.getValues()), stepIndex: index });
  }

  function showNextOrInvalidStep(): void {
    const validation = validateValues(definition.form, form.getValues(), context.catalog);
    const invalidIndex = steps.findIndex((candidate) =>
      hasError(candidate, validation.invalidFields),
    );
    const nextIndex = Math.min(stepIndex + 1, steps.length - 1);

    showStep(invalidIndex === -1 ? nextIndex : Math.min(invalidIndex, nextIndex));
  }

  // A catalog update can invalidate an earlier answer, such as a bill at the edge of its range.
  const finish = form.handleSubmit(
    (inputs) => onFinish(definition.calculate(inputs, context)),
    showNextOrInvalidStep,
  );
  const showPrevious = stepIndex > 0 ? () => showStep(stepIndex - 1) : navigateBack;

  useAndroidBack(stepIndex > 0, showPrevious);

  return (
    <Screen
      contentKey={stepIndex}
      header={
        <WizardHeader
          type={type}
          stepIndex={stepIndex}
          stepCount={steps.length}
          onBack={showPrevious}
        />
      }
      footer={
        <WizardFooter
          type={type}
          sizeW={definition.getSizeW(state)}
          snapshot={state.snapshot}
          finishLabel={isFinal ? finishLabel : undefined}
          disabled={hasError(step, invalidFields)}
          onPress={isFinal ? finish : showNextOrInvalidStep}
        />
      }
    >
      {stepIndex === initialProgress.stepIndex && notice}
      <Animated.View entering={FadeIn.duration(180)} style={{ gap: 16 }}>
        <step.Content form={form} {...state} />
      </Animated.View>
      {!onProgress && <FormLeaveGuard control={form.control} />}
    </Screen>
  );
}
