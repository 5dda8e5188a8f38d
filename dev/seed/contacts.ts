import { creating } from '@fourmost/core';
import { daysAgo, seedId, type Seed } from './seed';

const CONTACTS = [
  ['Lena Berg', 'Norrsken AB', 'lena.berg@norrsken.example', '+46 70 174 06 05'],
  ['Jonas Keller', 'Keller & Sohn GmbH', 'jonas@keller-sohn.example', '+49 30 23125 042'],
  ['Marta Ruiz', 'Estudio Almendra', 'marta@almendra.example', null],
  ['Aino Virta', 'Virta Tilit Oy', 'aino@virtatilit.example', '+358 40 123 4567'],
  ['Mikko Hämäläinen', null, 'mikko@hamalainen.example', null],
] as const;

export type ContactName = (typeof CONTACTS)[number][0];

export const contactSeed: Seed = (login) =>
  login === 'free'
    ? []
    : CONTACTS.map(([name, company, email, phone], index) => {
        const fields = { name, company, email, phone, createdAt: daysAgo(80 + index * 9) };
        return creating('contact', seedId('contact', name), fields);
      });
