import Button from "@components/Button";
import { useRevokeConsent } from "@hooks/useConsents";
import ChatScreen from "@screens/Main/ChatScreen";
import { AI_CONSENT, SPEECH_CONSENT } from "./chat";

/** Chat, beside buttons that revoke each consent as Profile does. */
const RevocableChat = () => {
  const revocation = useRevokeConsent();

  return (
    <>
      <ChatScreen />
      {[AI_CONSENT, SPEECH_CONSENT].map(({ id, recipient }) => (
        <Button
          key={id}
          label={`Revoke ${recipient}`}
          onPress={() => revocation.mutate(id)}
        />
      ))}
    </>
  );
};

export default RevocableChat;
