import {
  useSendSignInCodeMutation,
  useSignInWithCodeMutation,
  useSignInWithPasswordMutation,
} from '@core/api/generated';
import {startSession} from '@core/session/sessionThunks';
import {useAppDispatch} from '@core/store/hooks';
import {usePlatform} from '@shared/hooks/usePlatform';

/** Each action rejects with an `ApiError`. */
interface SignInActions {
  sendCode: (email: string) => Promise<unknown>;
  signInWithCode: (email: string, code: string) => Promise<void>;
  signInWithPassword: (email: string, password: string) => Promise<void>;
}

export function useSignIn(): SignInActions {
  const dispatch = useAppDispatch();
  const {device} = usePlatform();
  const [requestCode] = useSendSignInCodeMutation();
  const [verifyCode] = useSignInWithCodeMutation();
  const [verifyPassword] = useSignInWithPasswordMutation();
  const deviceFields = {deviceName: device.getDeviceName(), timeZone: device.getTimeZone()};

  return {
    sendCode: email => requestCode({codeRequest: {email}}).unwrap(),

    async signInWithCode(email, code) {
      const tokens = await verifyCode({codeSignInRequest: {email, code, ...deviceFields}}).unwrap();
      await dispatch(startSession(tokens));
    },

    async signInWithPassword(email, password) {
      const passwordSignInRequest = {email, password, ...deviceFields};
      const tokens = await verifyPassword({passwordSignInRequest}).unwrap();
      await dispatch(startSession(tokens));
    },
  };
}
