export const onboarding = { title: "Fobless" } as const;
