import type { Translations } from './en';

export const es: Translations = {
  otpSubject: 'Tu código de Plotside',
  otpText: '{{code}} es tu código de Plotside. Dura {{minutes}} minutos. No lo compartas.',
  inviteSubject: 'Tu invitación a Plotside',
  inviteCode: '{{code}} es tu código de invitación a Plotside.',
  inviteReason_farmer: '{{inviter}} te invita a recibir asesoría para tus cultivos.',
  inviteReason_technician: '{{inviter}} te invita a unirte como técnico.',
  inviteReason_admin: '{{inviter}} te invita a unirte como administrador.',
  inviteReason_expert: 'Te invitamos a unirte al panel de expertos.',
  inviteInstruction: 'Escribe el código en la app antes de {{days}} días, o abre {{link}}',

  advisor_technician: 'Tu técnico',
  advisor_panel: 'El panel de expertos',
  unnamedFarmer: 'Un agricultor',
  sent_text: '{{sender}} envió un mensaje',
  sent_photo: '{{sender}} envió una foto',
  sent_voice: '{{sender}} envió una nota de voz',
  sent_recommendation: '{{sender}} envió una recomendación',
  sent_treatmentUpdate: '{{sender}} completó un tratamiento',
  sentSeveral: '{{sender}} envió {{messageCount}} mensajes',
  plotClosed_technician: 'Cerrada por tu técnico',
  plotClosed_panel: 'Cerrada por el panel de expertos',
  withdrawn: '{{sender}} retiró una recomendación. No la apliques.',
  corrected: '{{sender}} corrigió una recomendación. Léela antes de aplicar cualquier producto.',
};
