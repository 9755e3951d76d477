import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StackHeader } from "@/design-system";

export function BackHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackHeader
      title={title}
      trailing={trailing}
      backLabel={t("common.back")}
      onBack={navigation.goBack}
    />
  );
}
