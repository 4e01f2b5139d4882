const FAMILY_NAMES = 'Nguyễn,Trần,Lê,Phạm,Hoàng,Huỳnh,Võ,Đặng,Bùi,Đỗ,Ngô,Dương'.split(',');
const GIVEN_NAMES = [
  'Thị Thu Hà,Văn Hùng,Ngọc Ánh,Minh Khôi,Thùy Dương,Đức Thịnh,Bảo Ngọc,Quang Huy,Khánh Linh',
  'Tuấn Kiệt,Phương Thảo,Gia Hân,Hoàng Long,Mỹ Duyên,Thanh Tùng,Diễm Quỳnh,Anh Đào,Công Danh',
].flatMap((names) => names.split(','));

const AMOUNT_PER_POINT = 10_000;
const REDEEMED_POINTS = 200;
const REDEMPTION_PROBABILITY = 0.1;

export function createMembers(shop) {
  const { profile, random } = shop;
  return Array.from({ length: profile.memberCount }, (_, index) => {
    const name = `${random.pickPopularItem(FAMILY_NAMES)} ${random.pickItem(GIVEN_NAMES)}`;
    const member = { id: `member-${index + 1}`, name, visits: 0, spent: 0, points: 0 };
    shop.recordChange('member', { ...member });
    return member;
  });
}

function recordTransaction(shop, member, { amount, pointsDelta, invoiceId }) {
  member.spent += amount;
  member.points += pointsDelta;
  shop.recordChange('member_transaction', {
    id: shop.generateId('points'),
    memberId: member.id,
    at: shop.timestamp,
    amount,
    pointsDelta,
    invoiceId,
  });
}

/** Credits the invoice to a member, who sometimes redeems points as well. */
export function creditMember(shop, invoice) {
  const member = shop.random.pickPopularItem(shop.members);
  member.visits += 1;
  member.lastVisitAt = shop.timestamp;
  recordTransaction(shop, member, {
    amount: invoice.total,
    pointsDelta: Math.floor(invoice.total / AMOUNT_PER_POINT),
    invoiceId: invoice.id,
  });
  if (member.points >= REDEEMED_POINTS && shop.random.hasChance(REDEMPTION_PROBABILITY)) {
    recordTransaction(shop, member, { amount: 0, pointsDelta: -REDEEMED_POINTS });
  }
  shop.recordChange('member', { ...member });
}
