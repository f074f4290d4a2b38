import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import { PAY_PERIOD_UNITS } from '@/text/pay';
import type { ProfileIncome } from '@/types/profile';

interface SavedIncomeNoticeProps {
  income: ProfileIncome;
  savedCurrency: string;
  newCurrency: string;
}

/** Says what a new currency or country does to the saved income. */
export function SavedIncomeNotice({
  income: { pay, taxRate },
  savedCurrency,
  newCurrency,
}: SavedIncomeNoticeProps): ReactElement {
  const formatter = useFormatter();
  const savedPay = formatter.formatPayAmount(pay.amount, savedCurrency, pay.period);
  const newPay = formatter.formatPayAmount(pay.amount, newCurrency, pay.period);
  const unit = PAY_PERIOD_UNITS[pay.period];

  if (newCurrency !== savedCurrency) {
    return (
      <Banner
        isAlert
        tone="warning"
        icon={TriangleAlert}
        title="Your income is not converted"
        message={`${savedPay} ${unit} will read as ${newPay} ${unit}. Enter your pay in ${newCurrency} after you save.`}
      />
    );
  }
  return (
    <Banner
      isAlert
      tone="info"
      icon={Info}
      title={`Your income stays in ${savedCurrency}`}
      message={`It is still ${savedPay} ${unit}, at ${formatter.formatPercent(taxRate)} tax. If you are now paid in another currency, choose it above.`}
    />
  );
}
