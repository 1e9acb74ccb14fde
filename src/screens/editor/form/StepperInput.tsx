import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { FieldGroup } from '../../../components/FieldGroup';
import type { IconName } from '../../../components/Icon';
import { Stepper, type StepperProps } from '../../../components/Stepper';

interface StepperInputProps extends StepperProps {
  icon: IconName;
  hint: string;
  error?: string;
}

export function StepperInput({ icon, label, hint, error, ...stepperProps }: StepperInputProps) {
  return (
    <FieldGroup hint={hint} error={error}>
      <Card>
        <DetailRow icon={icon} label={label}>
          <Stepper label={label.toLowerCase()} {...stepperProps} />
        </DetailRow>
      </Card>
    </FieldGroup>
  );
}
