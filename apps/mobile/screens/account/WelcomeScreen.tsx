import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import logo from '@/assets/favicon.png';
import { LoginForm } from '@/components/account/LoginForm';
import { SampleTeachers } from '@/components/account/SampleTeachers';
import { SignupForm } from '@/components/account/SignupForm';
import { DisclaimerBlock } from '@/components/legal/DisclaimerBlock';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Layout';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { MAX_TEXT_SCALE } from '@/theme/tokens';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [isNew, setNew] = useState(false);
  return (
    <Screen kind="first" title={t('shell.appName')}>
      <Row gap="md">
        <Image source={logo} alt="" style={styles.logo} />
        <AppText
          variant="strong"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
          style={layout.fill}
        >
          {t('shell.tagline')}
        </AppText>
      </Row>
      <DisclaimerBlock isLinked />
      <Card>
        <Pills
          wrap
          label={t('account.access')}
          options={[
            { value: false, label: t('account.haveAccount') },
            { value: true, label: t('account.newHere') },
          ]}
          value={isNew}
          onChange={setNew}
        />
        {isNew ? (
          <SignupForm />
        ) : (
          <LoginForm onNewToGoogle={() => setNew(true)} />
        )}
      </Card>
      <SampleTeachers />
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 48, height: 48 } });
