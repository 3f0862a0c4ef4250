import type { ClientInput } from '@/modules/clients/schemas';

export const CLIENTS = {
  alder: {
    name: 'Alder House',
    email: 'billing@alder.example',
    country: 'US',
    address: '72 Warren Street\nHudson, NY 12534',
  },
  northwind: {
    name: 'Northwind Films',
    email: 'billing@northwind.example',
    country: 'US',
    address: '1140 Seward Street\nLos Angeles, CA 90038',
  },
  kite: { name: 'Kite Bakery', email: 'hello@kitebakery.example', country: 'US' },
  juniper: { name: 'Juniper Yoga', email: 'studio@juniperyoga.example', country: 'US' },
  tidewater: {
    name: 'Tidewater Press',
    email: 'accounts@tidewater.example',
    country: 'US',
    address: '305 Commercial Street\nPortland, ME 04101',
  },
  loop: { name: 'Loop Scooters', email: 'finance@loopscooters.example', country: 'US' },
  maisonLune: {
    name: 'Maison Lune',
    email: 'compta@maisonlune.example',
    country: 'FR',
    address: '18 rue des Capucins\n69001 Lyon',
  },
  harrow: { name: 'Harrow & Finch', email: 'accounts@harrowfinch.example', country: 'GB' },
  mori: { name: 'Mori Tea Company', email: 'keiri@moritea.example', country: 'JP' },
  priya: { name: 'Priya Raman', email: 'priya@raman.example', country: 'US' },
  marcus: { name: 'Marcus Bell', email: 'marcus@bell.example', country: 'US' },
  elena: { name: 'Elena Sokolov', email: 'elena@sokolov.example', country: 'US' },
  owen: { name: 'Owen Fletcher', email: 'owen@fletcher.example', country: 'US' },
  dana: { name: 'Dana Whitfield', email: 'dana@whitfield.example', country: 'US' },
} satisfies Record<string, ClientInput>;

export type ClientKey = keyof typeof CLIENTS;
