import { defineTranslations } from '@tidystamp/ui/translations';

export const supervisorTexts = defineTranslations({
  en: {
    title: 'Supervisors',
    emptyTitle: 'Invite your first supervisor',
    description:
      'Supervisors read the log, get alerts, resolve issues and run reports for the sites you choose.',
    editTitle: 'Edit supervisor',
    sitesHint: 'They see only these sites.',
    noSites: 'No sites assigned',
    sitesChanged: 'Your manager changed your sites.',
    pendingInvites: 'Pending invitations',
    expires: 'Expires {{date}}',
    expired: 'Expired {{date}}',
    resend: 'Resend invitation',
    resendDescription: 'A new link replaces the last one',
    invite: {
      title: 'Invite supervisor',
      submit: 'Send invitation',
      alreadyJoined: 'This person is already in your organization.',
      success: 'Invitation sent to {{email}}.',
    },
    cancel: {
      action: 'Withdraw invitation',
      question: 'Withdraw this invitation?',
      consequence: 'The link sent to {{email}} stops working.',
    },
    remove: {
      action: 'Remove supervisor',
      question: 'Remove {{name}}?',
      consequence:
        'They lose access to your sites and stop getting alerts right away. You can invite them again later.',
    },
  },
  es: {
    title: 'Supervisores',
    emptyTitle: 'Invita a tu primer supervisor',
    description:
      'Los supervisores ven el registro, reciben alertas, resuelven problemas y crean informes de los sitios que elijas.',
    editTitle: 'Editar supervisor',
    sitesHint: 'Solo verá estos sitios.',
    noSites: 'Sin sitios asignados',
    sitesChanged: 'Tu gerente cambió tus sitios.',
    pendingInvites: 'Invitaciones pendientes',
    expires: 'Vence el {{date}}',
    expired: 'Venció el {{date}}',
    resend: 'Reenviar invitación',
    resendDescription: 'Un enlace nuevo reemplaza al anterior',
    invite: {
      title: 'Invitar supervisor',
      submit: 'Enviar invitación',
      alreadyJoined: 'Esta persona ya está en tu organización.',
      success: 'Invitación enviada a {{email}}.',
    },
    cancel: {
      action: 'Retirar invitación',
      question: '¿Retirar esta invitación?',
      consequence: 'El enlace enviado a {{email}} dejará de funcionar.',
    },
    remove: {
      action: 'Quitar supervisor',
      question: '¿Quitar a {{name}}?',
      consequence:
        'Perderá el acceso a tus sitios y dejará de recibir alertas de inmediato. Puedes enviarle otra invitación después.',
    },
  },
});
