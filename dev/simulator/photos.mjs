import sharp from 'sharp';
import { createRandom } from './random.mjs';

/** The other members show their initials. */
const MEMBER_PHOTO_INDEXES = [0, 1, 3, 4, 7, 9];
const BACKGROUND_COLORS = ['#FFD9B8', '#CDE8FF', '#D9F2DC', '#F6D5EC', '#FFF0B3', '#DDD9FF'];
const SHIRT_COLORS = ['#D9534F', '#2F7DD1', '#2E9E6B', '#7A4FC9', '#E08A1E', '#33415C'];
const SKIN_COLORS = ['#F5CBA7', '#EBB78F', '#D9A273'];
const HAIR_COLORS = ['#231A17', '#3B2A20', '#54382A'];

function renderPng(shapes, [topColor, bottomColor = topColor]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 100 100">
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>
    <g stroke-linecap="round" stroke-linejoin="round">${shapes}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

function drawShopLogo({ colors, shapes }) {
  return renderPng(`<g fill="#FFF" stroke="#FFF" stroke-width="4">${shapes}</g>`, colors);
}

export function drawPortrait(seed) {
  const random = createRandom(seed);
  const skinColor = random.pickItem(SKIN_COLORS);
  const hairColor = random.pickItem(HAIR_COLORS);
  const hairLength = random.pickItem([32, 46, 60]);
  const shapes = `
    <rect x="27" y="16" width="46" height="${hairLength}" rx="22" fill="${hairColor}"/>
    <rect x="43" y="58" width="14" height="20" fill="${skinColor}"/>
    <path d="M14 100q2-26 28-28q8 9 16 0q26 2 28 28z" fill="${random.pickItem(SHIRT_COLORS)}"/>
    <ellipse cx="50" cy="45" rx="18" ry="21" fill="${skinColor}"/>
    <path d="M30 43q0-23 20-23t20 23q-10-4-14-13q-10 11-26 13z" fill="${hairColor}"/>
    <path d="M43 46v2M57 46v2" stroke="#2B211D" stroke-width="3"/>
    <path d="M44 56q6 5 12 0" fill="none" stroke="#A8503F" stroke-width="2"/>`;
  return renderPng(shapes, [random.pickItem(BACKGROUND_COLORS)]);
}

export async function uploadPhotos(agent, { logo }, members) {
  if (logo) await agent.uploadShopPhoto(await drawShopLogo(logo));
  for (const { id, name } of MEMBER_PHOTO_INDEXES.map((index) => members[index])) {
    await agent.uploadMemberPhoto(id, await drawPortrait(name));
  }
}
