import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { SignOutDialog } from "../../components/sync/SignOutDialog.js";
import { SyncNotice } from "../../components/sync/SyncNotice.js";
import { useSession } from "../../state/SessionContext.js";
import { SettingsSection } from "./SettingsSection.js";

export function AccountSection() {
  const { t } = useTranslation();
  const { user } = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <SettingsSection icon="person-outline" title={t("settings.account.title")} description={user?.email}>
      <SyncNotice />
      <Button
        isCompact
        variant="secondary"
        icon="log-out-outline"
        label={t("settings.account.signOut")}
        onPress={() => setIsSigningOut(true)}
      />
      <SignOutDialog visible={isSigningOut} onDismiss={() => setIsSigningOut(false)} />
    </SettingsSection>
  );
}
