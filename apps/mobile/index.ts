import './locales/i18n';
import 'expo-router/entry';
