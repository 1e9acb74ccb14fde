import { Stepper, type StepperProps } from './Stepper';

type MinutesStepperProps = Omit<StepperProps, 'text' | 'step'> & { step?: number };

export function MinutesStepper({ step = 15, ...props }: MinutesStepperProps) {
  return <Stepper {...props} step={step} text={`${props.value} min`} />;
}
