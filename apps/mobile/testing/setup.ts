import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from 'expo-secure-store';
import '@/locales/i18n';
import { reportConnection } from '@/services/connection';
import { useFeedback } from '@/services/feedback';
import { useSession } from '@/services/session';
import { resetPhone } from './phone';
import { answerRequests } from './requests';

beforeEach(async () => {
  jest.clearAllMocks();
  keychain.clear();
  resetPhone();
  await AsyncStorage.clear();
  useSession.setState(useSession.getInitialState());
  useFeedback.setState(useFeedback.getInitialState());
  reportConnection(true);
  answerRequests({});
});
