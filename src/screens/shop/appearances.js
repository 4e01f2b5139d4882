/** The icon, tone and chart colour of each payment method. */
export const PAYMENT_METHOD_APPEARANCES = {
  cash: { icon: 'cash-outline', tone: 'success', chartColor: 'chartGreen' },
  card: { icon: 'card-outline', tone: 'primary', chartColor: 'chartBlue' },
  transfer: { icon: 'swap-horizontal', tone: 'primary', chartColor: 'chartPrimary' },
  e_wallet: { icon: 'wallet-outline', tone: 'warning', chartColor: 'chartOrange' },
  other: { icon: 'receipt-outline', tone: 'neutral', chartColor: 'chartGrey' },
};

/** The icon and tone of each activity type. */
export const ACTIVITY_APPEARANCES = {
  item_cancel: { icon: 'close-circle-outline', tone: 'error' },
  invoice_edit: { icon: 'create-outline', tone: 'warning' },
  invoice_delete: { icon: 'trash-outline', tone: 'error' },
  shift_close: { icon: 'lock-closed-outline', tone: 'primary' },
};
