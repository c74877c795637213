import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { IconButton } from "../../components/IconButton.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { LanguageControl } from "../../components/LanguageControl.js";
import { Text } from "../../components/Text.js";
import { TextField } from "../../components/TextField.js";
import { colors } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";
import { useSession } from "../../state/SessionContext.js";
import { useIsOnline } from "../../state/useIsOnline.js";

const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;
const ERROR_KEYS_BY_CODE = {
  invalidCredentials: "invalidCredentials",
  invalidRequest: "invalidCredentials",
  tooManyAttempts: "tooManyAttempts",
  unreachable: "unreachable",
  unexpectedResponse: "unreachable",
};

export function SignInForm() {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { signIn, expiredEmail } = useSession();
  const isOnline = useIsOnline();
  const passwordInputRef = useRef(null);
  const [email, setEmail] = useState(expiredEmail ?? "");
  const [password, setPassword] = useState("");
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorKey, setErrorKey] = useState(null);

  const normalizedEmail = email.normalize("NFKC").trim();
  const isEmailValid = EMAIL_PATTERN.test(normalizedEmail);

  async function submitLogin() {
    setHasSubmitted(true);
    if (!isEmailValid || password === "" || isSigningIn) return;
    setErrorKey(null);
    setIsSigningIn(true);
    try {
      await signIn({ email: normalizedEmail, password });
    } catch (error) {
      setErrorKey(ERROR_KEYS_BY_CODE[error.code] ?? "other");
      setIsSigningIn(false);
    }
  }

  function renderAlert() {
    if (!isOnline) return <InlineAlert tone="warning" icon="cloud-offline-outline" message={t("signIn.offline")} />;
    if (errorKey) return <InlineAlert tone="error" message={t(`signIn.errors.${errorKey}`)} />;
    return expiredEmail ? <InlineAlert message={t("signIn.expired")} /> : null;
  }

  return (
    <View className={isShort ? "gap-2.5" : "gap-4"}>
      <View className="gap-1">
        <Text variant={isShort ? "heading" : "title"} role="heading">
          {t("signIn.title")}
        </Text>
        {!isShort && <Text className="text-muted">{t("signIn.help")}</Text>}
      </View>
      <TextField
        label={t("signIn.email")}
        icon="mail-outline"
        value={email}
        onChangeText={setEmail}
        error={hasSubmitted && !isEmailValid && t("signIn.emailRequired")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => passwordInputRef.current.focus()}
      />
      <TextField
        ref={passwordInputRef}
        label={t("signIn.password")}
        icon="lock-closed-outline"
        value={password}
        onChangeText={setPassword}
        error={hasSubmitted && password === "" && t("signIn.passwordRequired")}
        secureTextEntry={!isPasswordShown}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitLogin}
        trailing={
          <IconButton
            icon={isPasswordShown ? "eye-off-outline" : "eye-outline"}
            label={t(isPasswordShown ? "signIn.hidePassword" : "signIn.showPassword")}
            color={colors.muted}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        }
      />
      {renderAlert()}
      <Button label={t("signIn.submit")} isLoading={isSigningIn} onPress={submitLogin} />
      <LanguageControl />
      <Text variant="caption" className="text-center text-muted">
        {t("signIn.accountHelp")}
      </Text>
    </View>
  );
}
