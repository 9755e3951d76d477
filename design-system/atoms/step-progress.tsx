import { StyleSheet, View } from "react-native";
import { Colors } from "@/design-system/tokens";

interface StepProgressProps {
  /** For screen readers. */
  label: string;
  /** One-based. */
  currentStep: number;
  stepCount: number;
}

export function StepProgress({
  label,
  currentStep,
  stepCount,
}: StepProgressProps) {
  const steps = Array.from({ length: stepCount }, (_, index) => index + 1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      style={styles.steps}
    >
      {steps.map((step) => (
        <View
          key={step}
          style={[styles.step, step <= currentStep && styles.reached]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: 6, paddingVertical: 6 },
  step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: Colors.raised },
  reached: { backgroundColor: Colors.text },
});
