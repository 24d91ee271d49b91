import type { Translations } from './en';

export const es: Translations = {
  otpSubject: 'Su código de Plotside',
  otpText: '{{code}} es su código de Plotside. Dura {{minutes}} minutos. No lo comparta.',
  inviteSubject: 'Su invitación a Plotside',
  inviteCode: '{{code}} es su código de invitación a Plotside.',
  inviteReason_farmer: '{{inviter}} le invita a recibir asesoría para sus cultivos.',
  inviteReason_technician: '{{inviter}} le invita a unirse como técnico.',
  inviteReason_admin: '{{inviter}} le invita a unirse como administrador.',
  inviteReason_expert: 'Le invitamos a unirse al panel de expertos.',
  inviteInstruction: 'Escriba el código en la app antes de {{days}} días, o abra {{link}}',

  advisor_technician: 'Su técnico',
  advisor_panel: 'El panel de expertos',
  unnamedFarmer: 'Un agricultor',
  sent_text: '{{sender}} envió un mensaje',
  sent_photo: '{{sender}} envió una foto',
  sent_voice: '{{sender}} envió una nota de voz',
  sent_recommendation: '{{sender}} envió una recomendación',
  sent_treatmentUpdate: '{{sender}} completó un tratamiento',
  sentSeveral: '{{sender}} envió {{messageCount}} mensajes',
  plotClosed_technician: 'Cerrada por su técnico',
  plotClosed_panel: 'Cerrada por el panel de expertos',
  withdrawn: '{{sender}} retiró una recomendación. No la aplique.',
  corrected: '{{sender}} corrigió una recomendación. Léala antes de aplicar cualquier producto.',
};
