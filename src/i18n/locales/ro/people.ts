export const people = {
  title: 'Persoane',
  tabs: { staff: 'Echipă', invitations: 'Invitații', users: 'Clienți' },
  search: 'Caută după nume sau e-mail',
  you: '{{name}} (tu)',
  newestFirst: 'Cei mai noi',
  ageCheck: 'Verificarea vârstei',
  roleDescriptions: {
    operator: 'Scanează și alimentează carduri, verifică vârsta și se ocupă de sesiuni.',
    manager:
      'Lucrează la bar și administrează produse, butoaie, stații, persoane, rapoarte și setări.',
  },
  empty: {
    users: {
      title: 'Niciun client încă',
      message: 'Clienții apar aici după ce au un card sau o verificare a vârstei în acest local.',
    },
    invitations: {
      title: 'Nicio invitație în așteptare',
      message: 'Invită un coleg prin e-mail. Invitația se acceptă în aplicație.',
    },
    scan: 'Scanează un cod',
  },
  changeRole: {
    manager: {
      action: 'Numește manager',
      title: '{{name}} devine manager?',
      message:
        'Managerii schimbă prețuri, butoaie și setări, văd rapoartele și pot elimina alți manageri.',
    },
    operator: {
      action: 'Numește operator',
      title: '{{name}} devine operator?',
      message: 'Operatorii nu au acces la produse, butoaie, stații, persoane, rapoarte sau setări.',
    },
    success: 'Rol schimbat',
  },
  remove: {
    action: 'Elimină din echipă',
    title: '{{name}} iese din echipă?',
    message:
      'Pierde imediat accesul la {{venue}}, iar cardurile sale de serviciu nu mai funcționează.',
    confirm: 'Elimină',
    success: 'Persoana a fost eliminată din echipă',
  },
  leave: {
    action: 'Părăsește {{venue}}',
    title: 'Părăsești {{venue}}?',
    message:
      'Nu mai ai acces la ecranele echipei, iar cardurile tale de serviciu nu mai funcționează. Ca să revii, ai nevoie de o invitație nouă.',
    confirm: 'Părăsește',
    success: 'Ai părăsit {{venue}}',
  },
  invitation: {
    title: 'Invitație',
    validUntil: 'Valabilă până pe {{date}}',
    expired: 'Expirată',
    resend: 'Retrimite e-mailul',
    resent: 'Invitație retrimisă',
    cancel: 'Anulează invitația',
    cancelTitle: 'Anulezi invitația?',
    cancelMessage: '{{email}} nu o va mai putea accepta.',
    keep: 'Păstreaz-o',
    cancelled: 'Invitație anulată',
  },
  invite: {
    title: 'Invită pe cineva',
    fromUser: 'Invită în echipă',
    email: 'E-mail',
    emailHint: 'Se autentifică în Halba cu această adresă și are 7 zile să accepte.',
    role: 'Rol',
    submit: 'Trimite invitația',
    success: 'Invitație trimisă la {{email}}',
  },
};
