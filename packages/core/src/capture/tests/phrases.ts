/**
 * Typed on Thursday 7 January 2027. Brackets mark the words that leave the title. After them come
 * the due date, and a repeat as its interval, unit and weekdays. A bare line must stay as it is.
 */
export const PHRASES = {
  en: `
    Call supplier [tomorrow] | 01-08
    [Tomorrow] call the bank | 01-08
    Send the offer [TODAY] | 01-07
    Call mum [tomorrow evening] | 01-08
    Dentist [tomorrow] at 3pm | 01-08
    Pack [the day after tomorrow] | 01-09
    Report [by Friday] | 01-08
    Call Bob [Monday] | 01-11
    Lunch with Ann [Tuesday] at 12:30 | 01-12
    Retro [on Thursday] | 01-14
    Demo [next Friday] | 01-15
    Plan the sprint [next week] | 01-11
    Renew the lease [next month] | 02-01
    Clean the garage [this weekend] | 01-09
    Invoice [by the end of the month] | 01-31
    Follow up [in 3 days] | 01-10
    Follow up [in two weeks] | 01-21
    File taxes [by March 15th] | 03-15
    File taxes [15 Mar] | 03-15
    Renew passport [on Friday, 3 March 2028] | 2028-03-03
    Ship [2027-02-01] | 02-01
    Ship [by 3/15] | 03-15
    Pay the card [by the 5th] | 02-05
    Stretch [every day] | 01-07 | 1 day
    Water plants [weekly] | 01-07 | 1 week
    Standup [every weekday] | 01-07 | 1 week 12345
    Gym [every mon, wed and fri] | 01-08 | 1 week 135
    Bins [every other Tuesday] | 01-12 | 2 week 2
    Swim [on Mondays] | 01-11 | 1 week 1
    Change filter [every 3 months] | 01-07 | 3 month
    Rent [every month on the 1st] | 02-01 | 1 month
    Rent [every month] [from 1 Feb] | 02-01 | 1 month
    Flowers [every 14 Feb] | 02-14 | 1 year
    Send the deck [by Fri] | 01-08
    Lunch [Friday 15th] | 01-15
    Report [by the end of next week] | 01-15
    Budget [by end of March] | 03-31
    Close the books [by end of year] | 12-31
    VAT [quarterly] | 01-07 | 3 month
    Sync [every 2nd week] | 01-07 | 2 week
    Clean [every weekend] | 01-09 | 1 week 6
    If it came, pay [by Friday] | 01-08
    Ask if Ann works on Friday
    Lunch Friday 14th
    Fix Today view
    Plan next week
    Holiday 15 March - 20 March
    Pay invoice dated 15 January
    Read The 5th Season
    Call Jan
    Call Jan 3 times
    Weekly review
    Prepare Monday's agenda
    Plan Black Friday
    Friday drinks budget
    Notes from Monday
    Move the meeting to Friday
    Cancel monday.com
    Read USA Today
    Watch "See you tomorrow then"
    Call today or tomorrow
    Ship by 3/4
    Keep the server on 24/7
    Pay by 31 February
    File minutes 5 Jan
    Archive log 2025-03-01
    Meet on the 3rd floor
    Board every first Monday
    Ping every 0 days
    Buy sun cream`,
  fi: `
    Soita Matille [huomenna] | 01-08
    Tarjous [perjantaihin mennessä] | 01-08
    Laskutus [joka maanantai] | 01-11 | 1 week 1
    Vie roskat [tänään] | 01-07
    Hae paketti [ylihuomenna] | 01-09
    Esitys [huomiseksi] | 01-08
    Palaveri [keskiviikkona] klo 14 | 01-13
    Raportti [keskiviikoksi] | 01-13
    Raportti [viimeistään tiistaina] | 01-12
    Sauna [ensi perjantaina] | 01-15
    Budjetti [ensi viikolla] | 01-11
    Demo [ensi viikon torstaina] | 01-14
    Soita [kolmen päivän päästä] | 01-10
    Palaa asiaan [viikon kuluttua] | 01-14
    Veroilmoitus [15.3.] | 03-15
    Veroilmoitus [15.3.2027 mennessä] | 03-15
    Juhlat [6. kesäkuuta] | 06-06
    Matkalasku [kuun loppuun mennessä] | 01-31
    Soita pankkiin [tomorrow] | 01-08
    Venyttele [päivittäin] | 01-07 | 1 day
    Posti [arkisin] | 01-07 | 1 week 12345
    Sali [tiistaisin ja perjantaisin] | 01-08 | 1 week 25
    Siivous [joka toinen viikko] | 01-07 | 2 week
    Huolto [3 kuukauden välein] | 01-07 | 3 month
    Vuokra [joka kuun 5. päivä] | 02-05 | 1 month
    Huolto [puolen vuoden päästä] | 07-07
    Soita [ens maanantaina] | 01-11
    Tarjous [ensi viikon loppuun mennessä] | 01-15
    Soita kahdentoista päivän päästä
    Kysy onko Anna töissä perjantaina
    Tarkista huomenna alkava kampanja
    Loma 15.3. - 20.3.
    Päivitä versio 2.3
    Päivitä versio 2.3.
    Tilaa maanantaipalaverin kahvit
    Lue huomisen lehti
    Perjantain muistio
    Kirjaa viime tiistaina sovitut asiat
    Maksa maanantaina tullut lasku
    Soita tänään tai huomenna
    Varaa maanantai-illan sauna
    Osta 2 joulu kalenteria
    Lounas klo 12.10.
    Maaliskuun laskut
    Etsi mies joka maalaa`,
  sv: `
    Ring banken [om 3 dagar] | 01-10
    Boka tåg [i morgon] | 01-08
    Boka tåg [imorgon bitti] | 01-08
    Handla [idag] | 01-07
    Hämta paket [i övermorgon] | 01-09
    Offert [senast på fredag] | 01-08
    Möte [på måndag] kl 10 | 01-11
    Demo [nästa fredag] | 01-15
    Budget [nästa vecka] | 01-11
    Städa [i helgen] | 01-09
    Följ upp [om två veckor] | 01-21
    Deklarera [senast den 2 maj] | 05-02
    Deklarera [den 15/3] | 03-15
    Leverans [senast 2027-02-01] | 02-01
    Fakturera [i slutet av månaden] | 01-31
    Stretcha [varje dag] | 01-07 | 1 day
    Gym [varje tisdag och fredag] | 01-08 | 1 week 25
    Sopor [varannan vecka] | 01-07 | 2 week
    Service [var tredje månad] | 01-07 | 3 month
    Simma [på måndagar] | 01-11 | 1 week 1
    Post [varje vardag] | 01-07 | 1 week 12345
    Hyra [den 25:e varje månad] | 01-25 | 1 month
    Faktura [15 jan.] | 01-15
    Gym [mån och ons varje vecka] | 01-11 | 1 week 13
    Flytta mötet till fredag
    Öppet måndag till fredag
    Artikel om en dag på kontoret
    Köp fredagsmys
    Skriv måndagens protokoll
    Anteckningar från i fredags
    Säg god morgon
    Ring Maj
    Läs om Mars
    Köp 1/2 kg kaffe
    Uppdatera till version 2.3
    Protokoll från tisdag
    Ring idag eller imorgon
    Planera 3 dagar i Rom
    Läs morgondagens tidning`,
  de: `
    Steuer abgeben [bis 15.3.] | 03-15
    Bank [morgen] anrufen | 01-08
    [Morgen früh] Müll rausbringen | 01-08
    Einkaufen [heute Abend] | 01-07
    Paket [übermorgen] abholen | 01-09
    Angebot [bis Freitag] schicken | 01-08
    Zahnarzt [am Montag] um 9 Uhr | 01-11
    Demo [nächsten Freitag] | 01-15
    Budget [nächste Woche] | 01-11
    Demo [nächste Woche Mittwoch] | 01-13
    Nachfassen [in drei Tagen] | 01-10
    Nachfassen [in einer Woche] | 01-14
    Vertrag [bis zum 1. März] kündigen | 03-01
    Messe [am 15.03.27] | 03-15
    Abrechnung [bis Ende des Monats] | 01-31
    Keller [am Wochenende] aufräumen | 01-09
    [Täglich] lüften | 01-07 | 1 day
    Joggen [jeden Morgen] | 01-07 | 1 day
    Sport [jeden Dienstag und Freitag] | 01-08 | 1 week 25
    Schwimmen [montags] | 01-11 | 1 week 1
    Putzen [alle zwei Wochen] | 01-07 | 2 week
    Post [werktags] | 01-07 | 1 week 12345
    Miete [jeden 1. des Monats] | 02-01 | 1 month
    Kino [am Freitagabend] | 01-08
    Bericht [bis Ende nächster Woche] | 01-15
    Putzen [14-tägig] | 01-07 | 2 week
    Fragen ob Anna am Freitag arbeitet
    Urlaub vom 15.3. bis 20.3.
    Heute eingegangene Rechnung prüfen
    Mail an Frau Montag
    Mach es so
    Guten Morgen sagen
    Yoga am Morgen
    Montagsrunde vorbereiten
    Protokoll vom Montag
    Rechnung vom 15.3.2027 prüfen
    Termin auf Freitag verschieben
    Kapitel 2.3. lesen
    Wöchentlicher Bericht
    Mai anrufen
    Heute oder morgen anrufen
    Alle Jahre wieder üben
    Treffen am 3. Gleis`,
  es: `
    Pagar la luz [pasado mañana] | 01-09
    Llamar al banco [mañana] | 01-08
    Llamar al banco [manana] | 01-08
    Correr [mañana por la mañana] | 01-08
    Comprar pan [hoy] | 01-07
    Informe [para el viernes] | 01-08
    Dentista [el miércoles] a las 10 | 01-13
    Oferta [antes del martes] | 01-12
    Demo [el próximo viernes] | 01-15
    Presupuesto [la semana que viene] | 01-11
    Seguimiento [en 3 días] | 01-10
    Seguimiento [dentro de dos semanas] | 01-21
    Impuestos [el 15 de marzo] | 03-15
    Impuestos [el 3/4] | 04-03
    Facturar [a fin de mes] | 01-31
    Limpiar [este fin de semana] | 01-09
    Estirar [todos los días] | 01-07 | 1 day
    Facturas [cada lunes] | 01-11 | 1 week 1
    Gimnasio [los martes y sábados] | 01-09 | 1 week 26
    Regar [cada dos semanas] | 01-07 | 2 week
    Correo [de lunes a viernes] | 01-07 | 1 week 12345
    Alquiler [el 1 de cada mes] | 02-01 | 1 month
    Dentista [el martes 19] | 01-19
    Regar [cada quince días] | 01-07 | 2 week
    Preguntar si Ana trabaja el viernes
    Cita en el hospital 12 de Octubre
    Viaje al mar
    Correr por la mañana
    Revisar el correo de esta mañana
    Acta del lunes
    Resumir lo hablado el viernes pasado
    Llamar a Julio
    Llamar a Domingo
    Vuelo a Santo Domingo
    Comprar el diario
    Preparar la reunión de mañana
    Llamar hoy o mañana
    Comprar 1/2 kilo de café
    Informe semanal`,
};
