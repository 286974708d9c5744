import './locales/i18n';
import './services/push/backgroundTask';
import 'expo-router/entry';
