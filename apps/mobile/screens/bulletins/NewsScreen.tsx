import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BulletinList } from '@/components/bulletins/BulletinList';
import { SearchField } from '@/components/fields/SearchField';
import { useNews } from '@/hooks/useBulletins';
import { useDebounced } from '@/hooks/useDebounced';

export default function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  return (
    <BulletinList kind="news" query={useNews(q)} isFiltered={Boolean(q)}>
      <SearchField
        label={t('bulletins.news.search')}
        value={typed}
        onChange={setTyped}
      />
    </BulletinList>
  );
}
