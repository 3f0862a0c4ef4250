import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accounts } from './en/accounts';
import { auth } from './en/auth';
import { bills } from './en/bills';
import { business } from './en/business';
import { charges } from './en/charges';
import { clients } from './en/clients';
import { common } from './en/common';
import { disputes } from './en/disputes';
import { editor } from './en/editor';
import { goals } from './en/goals';
import { home } from './en/home';
import { invoices } from './en/invoices';
import { notifications } from './en/notifications';
import { plans } from './en/plans';
import { protection } from './en/protection';
import { settings } from './en/settings';
import { transfers } from './en/transfers';

const translation = {
  accounts,
  auth,
  bills,
  business,
  charges,
  clients,
  common,
  disputes,
  editor,
  goals,
  home,
  invoices,
  notifications,
  plans,
  protection,
  settings,
  transfers,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
