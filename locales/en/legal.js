export default {
  legal: {
    terms: {
      title: 'Terms of use',
      sections: [
        {
          heading: 'Your account',
          body: 'Your account is tied to a key on your phone. Keep a transfer code: without the phone or a code, nobody can recover the account. You can delete it at any time in Settings.',
        },
        {
          heading: 'What you post',
          body: 'Your profile, photo and equipment stay yours, and you allow us to show them to signed-in players. Harassment, impersonation, spam, and offensive or illegal content, including illegal modifications, are not tolerated. We may remove such content and suspend the account. You can block or report any player from their profile.',
        },
        {
          heading: 'Play safely',
          body: 'Follow the law, local age rules and each field’s regulations. The energy figure is arithmetic on what you enter, and never shows that a gun is legal. Use your phone only in the safety area.',
        },
        {
          heading: 'Information and service',
          body: 'Field and gun details may be out of date, so check with the field before you travel. Articles belong to their publishers. The service is free, is provided as it is, and may change or end.',
        },
      ],
    },
    privacy: {
      title: 'Privacy notice',
      sections: [
        {
          heading: 'What other players see',
          body: 'Signed-in players see your display name, photo, bio, regions, play style, abilities, equipment with its notes, and your number of Likes. Photos are re-encoded on the phone, which removes their location tags. We ask for no email address, phone number or real name.',
        },
        {
          heading: 'What is stored privately',
          body: 'Check-ins with their time and position, match records, day notes, saved articles, news words, teammates, blocks, inquiries and reports are readable only by you and the operator. A Like or comrade request is also readable by its recipient. Your position is read only when you look for nearby fields, check in, or choose to send it with an inquiry, and never in the background.',
        },
        {
          heading: 'What goes to Google',
          body: 'All of the above is stored in Google’s Firebase, which also sees your IP address. A hash of that address is kept briefly to limit abuse. Maps are drawn by Google on Android and by Apple on iOS. Opening an article or showing its picture contacts its publisher.',
        },
        {
          heading: 'What goes to Sentry',
          body: 'Sentry receives error reports and counts of app starts, with the phone model, system version and app version. They hold no position, sign-in key or transfer code. There is no advertising, and nothing is sold.',
        },
        {
          heading: 'Export and deletion',
          body: 'Export your games from Progress on My Page. Delete account in Settings removes everything stored about you, on the server and on this phone. For any other request, use Support in Settings.',
        },
      ],
    },
    credits: {
      title: 'Data credits',
      sections: [
        {
          heading: 'Fields',
          body: 'Model-compiled from public pages, and completed against sabage-db.com (hasepp1234/svgmap) and boueimann-ctrl/FIELD-BASE. Approximate positions are from Geolonia 住所データ (CC BY 4.0).',
        },
        {
          heading: 'Guns',
          body: 'Names, types and power sources are a selection from Precision-Marks/airsoft_database by Takeshi Inoue (Apache-2.0). Lengths are from pjqj52gk-sys/Airsoft-sim and weights from Javier-roman/taller6mm. Product names belong to their owners.',
        },
        {
          heading: 'News and icons',
          body: 'Titles, summaries and pictures come from each publisher’s public feed. Icons are Material Design Icons by Pictogrammers (Apache-2.0).',
        },
      ],
    },
  },
};
