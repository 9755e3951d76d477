import { Row, Stepper } from "@/design-system";

interface StepperRowProps {
  title: string;
  subtitle: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function StepperRow({ title, subtitle, ...range }: StepperRowProps) {
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Stepper
          {...range}
          label={title}
          valueText={range.value.toFixed(Number.isInteger(range.step) ? 0 : 1)}
          decrementLabel={`Decrease ${title}`}
          incrementLabel={`Increase ${title}`}
        />
      }
    />
  );
}
