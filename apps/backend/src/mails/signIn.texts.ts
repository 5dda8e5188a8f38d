import { CODE_MINUTES, type Locale } from '@fourmost/core';

type Texts = Record<'subject' | 'enterCode' | 'open' | 'expiry' | 'notYou', string>;

export const SIGN_IN_TEXTS: Record<Locale, Texts> = {
  en: {
    subject: 'Your Fourmost sign-in code',
    enterCode: 'Enter this code in Fourmost:',
    open: 'Open Fourmost',
    expiry: `The code works once and expires in ${CODE_MINUTES} minutes. Do not share it with anyone.`,
    notYou: 'If you did not ask for it, you can ignore this email.',
  },
  fi: {
    subject: 'Fourmost-kirjautumiskoodisi',
    enterCode: 'Syötä tämä koodi Fourmostiin:',
    open: 'Avaa Fourmost',
    expiry: `Koodi toimii kerran ja vanhenee ${CODE_MINUTES} minuutin kuluttua. Älä kerro sitä kenellekään.`,
    notYou: 'Jos et pyytänyt koodia, voit jättää tämän viestin huomiotta.',
  },
  sv: {
    subject: 'Din inloggningskod till Fourmost',
    enterCode: 'Ange den här koden i Fourmost:',
    open: 'Öppna Fourmost',
    expiry: `Koden kan användas en gång och gäller i ${CODE_MINUTES} minuter. Dela den inte med någon.`,
    notYou: 'Om du inte har bett om den kan du bortse från det här mejlet.',
  },
  de: {
    subject: 'Dein Anmeldecode für Fourmost',
    enterCode: 'Gib diesen Code in Fourmost ein:',
    open: 'Fourmost öffnen',
    expiry: `Der Code gilt einmal und läuft in ${CODE_MINUTES} Minuten ab. Gib ihn an niemanden weiter.`,
    notYou: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  es: {
    subject: 'Tu código de acceso a Fourmost',
    enterCode: 'Introduce este código en Fourmost:',
    open: 'Abrir Fourmost',
    expiry: `El código sirve una sola vez y caduca en ${CODE_MINUTES} minutos. No lo compartas con nadie.`,
    notYou: 'Si no lo has solicitado, puedes ignorar este correo.',
  },
};
