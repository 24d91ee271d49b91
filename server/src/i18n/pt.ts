import type { Translations } from './en';

export const pt: Translations = {
  otpSubject: 'Seu código do Plotside',
  otpText: '{{code}} é seu código do Plotside. Vale {{minutes}} minutos. Não compartilhe.',
  inviteSubject: 'Seu convite para o Plotside',
  inviteCode: '{{code}} é seu código de convite para o Plotside.',
  inviteReason_farmer: '{{inviter}} convida você a receber orientação sobre sua lavoura.',
  inviteReason_technician: '{{inviter}} convida você a participar como técnico.',
  inviteReason_admin: '{{inviter}} convida você a participar como administrador.',
  inviteReason_expert: 'Convidamos você para o painel de especialistas.',
  inviteInstruction: 'Digite o código no app em até {{days}} dias, ou abra {{link}}',

  advisor_technician: 'Seu técnico',
  advisor_panel: 'O painel de especialistas',
  unnamedFarmer: 'Um agricultor',
  sent_text: '{{sender}} enviou uma mensagem',
  sent_photo: '{{sender}} enviou uma foto',
  sent_voice: '{{sender}} enviou uma mensagem de voz',
  sent_recommendation: '{{sender}} enviou uma recomendação',
  sent_treatmentUpdate: '{{sender}} concluiu um tratamento',
  sentSeveral: '{{sender}} enviou {{messageCount}} mensagens',
  plotClosed_technician: 'Fechado pelo seu técnico',
  plotClosed_panel: 'Fechado pelo painel de especialistas',
  withdrawn: '{{sender}} retirou uma recomendação. Não a aplique.',
  corrected: '{{sender}} corrigiu uma recomendação. Leia antes de aplicar qualquer produto.',
};
