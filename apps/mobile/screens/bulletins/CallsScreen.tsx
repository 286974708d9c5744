import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallCategory } from '@trayecto/domain/bulletins/call';
import { BulletinList } from '@/components/bulletins/BulletinList';
import { ProvinceField } from '@/components/fields/CatalogueFields';
import { SearchField } from '@/components/fields/SearchField';
import { Pills } from '@/components/ui/Pills';
import { useProfile } from '@/hooks/useAccount';
import { useCalls } from '@/hooks/useBulletins';
import { useDebounced } from '@/hooks/useDebounced';
import { categoryOptions } from '@/utils/bulletins';

export default function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  const own = useProfile().province;
  const [province, setProvince] = useState(own);
  const [category, setCategory] = useState<CallCategory>();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  return (
    <BulletinList
      kind="calls"
      query={useCalls({ province: province || undefined, category, q })}
      isFiltered={Boolean(q || category) || province !== own}
    >
      <SearchField
        label={t('bulletins.calls.search')}
        value={typed}
        onChange={setTyped}
      />
      <Pills
        label={t('bulletins.categoryLabel')}
        options={[
          { value: undefined, label: t('bulletins.anyCategory') },
          ...categoryOptions(),
        ]}
        value={category}
        onChange={setCategory}
      />
      <ProvinceField
        emptyLabel={t('bulletins.allProvinces')}
        value={province}
        onChange={setProvince}
      />
    </BulletinList>
  );
}
