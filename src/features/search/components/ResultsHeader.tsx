import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ConcertOrder} from '@stublight/domain/concerts/concertFilter';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import type {EntityOrder} from '../../../database/queries/entityQueries';

interface ResultsHeaderProps<Order> {
  countText: string;
  orders: Order[];
  order: Order;
  onOrderChange: (order: Order) => void;
}

export function ResultsHeader<Order extends ConcertOrder | EntityOrder>({
  countText,
  orders,
  order,
  onOrderChange,
}: ResultsHeaderProps<Order>): ReactElement {
  const {t} = useTranslation('search');
  const [orderSheet, openOrderSheet] = useSheet();
  const formatOrder = (value: ConcertOrder | EntityOrder): string =>
    t(`order.${value}`);
  return (
    <View style={styles.header}>
      <AppText aria-live="polite" variant="label" color="textSubtle">
        {countText}
      </AppText>
      <Button
        isCompact
        variant="text"
        icon="swap-vertical"
        label={formatOrder(order)}
        aria-label={t('sortedBy', {order: formatOrder(order)})}
        onPress={openOrderSheet}
        style={styles.orderButton}
      />
      <OptionSheet
        {...orderSheet}
        title={t('sort')}
        values={orders}
        selectedValue={order}
        formatValue={formatOrder}
        onSelect={onOrderChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: -10,
  },
  orderButton: {marginLeft: 'auto', paddingHorizontal: 0},
});
