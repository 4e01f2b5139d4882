const getTableNames = (firstNumber, count) =>
  Array.from({ length: count }, (_, index) => `Bàn ${firstNumber + index}`);

/** @type {import('./index.mjs').ShopProfile} */
export const restaurant = {
  key: 'restaurant',
  name: 'Bếp Nhà Quận 3',
  reportingEnabled: false,
  shiftDayStartHour: 5,
  demandByHour: '333333444469964446999754',
  stayMinutesRange: [55, 110],
  guestCountRange: [2, 6],
  orderCountRange: [2, 4],
  takeawaysPerHour: 1,
  memberCount: 120,
  dailyIncidents: ['cancellation', 'splitPayment'],
  hasLateInvoices: true,
  staffNames: ['Đình Khang', 'Mai Hương', 'Trọng Nhân', 'Bích Phượng', 'Út Lành'],
  areas: [
    { name: 'Sảnh chính', tableNames: getTableNames(1, 12) },
    { name: 'Sân thượng', tableNames: getTableNames(13, 8) },
  ],
  menu: [
    ['Cơm tấm sườn bì chả', 55_000],
    ['Trà đá', 5_000, [2, 3, 4]],
    ['Phở bò tái nạm', 60_000],
    ['Rau muống xào tỏi', 40_000, [1]],
    ['Gỏi cuốn tôm thịt', 12_000, [2, 4, 6]],
    ['Cá kho tộ', 95_000, [1]],
    ['Canh chua cá lóc', 90_000, [1]],
    ['Bún chả Hà Nội', 60_000],
    ['Chả giò', 55_000, [1]],
    ['Bò lúc lắc', 135_000, [1]],
    ['Chè ba màu', 22_000],
    ['Tôm sú nướng muối ớt (kg)', 420_000, [0.3, 0.5]],
    ['Lẩu Thái hải sản', 260_000, [1]],
  ],
  stock: [
    ['Tôm sú', 'kg', 4],
    ['Rau muống', 'kg', 6],
    ['Gạo tấm', 'kg', 30],
    ['Sườn heo', 'kg', 10],
    ['Thịt bò', 'kg', 8],
    ['Cá lóc', 'kg', 6],
    ['Bánh phở', 'kg', 12],
    ['Nước mắm Phú Quốc', 'lít', 8],
    ['Dầu ăn', 'lít', 15],
    ['Đường phèn', 'kg', 3],
    ['Bánh tráng', 'xấp', 20],
    ['Hộp mang về', 'cái', 100],
  ],
  logo: {
    colors: ['#F08A3C', '#C2352F'],
    shapes: `<path d="M23 50h54q-2 20-18 24v5H41v-5q-16-4-18-24z"/>
      <path d="M50 41l24-20M58 42l22-13M35 40q-4-5 0-8t0-7" fill="none"/>`,
  },
};
