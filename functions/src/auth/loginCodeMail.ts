import { LOGIN_CODE_LIFETIME_MINUTES } from '@/logic/auth/login';

const INSTRUCTION = `Enter this code in the app to sign in. It works once, for ${LOGIN_CODE_LIFETIME_MINUTES} minutes.`;
const FOOTNOTE = "If you didn't ask for a code, you can ignore this e-mail. Never share a code with anyone.";
const SANS_SERIF = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** The mail has inline styles only and loads nothing, so it tracks nobody and looks the same in every client. */
export function createLoginCodeMail(code: string) {
  return {
    subject: `${code} is your Turfprint code`,
    text: `Your Turfprint code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="margin:0;padding:32px 16px;background:#faf7ef;color:#221e15;font:16px/24px ${SANS_SERIF}">
<div style="max-width:400px;margin:0 auto;padding:32px 24px;background:#ffffff;border:1px solid #e5dcca;border-radius:16px">
<h1 style="margin:0 0 16px;font:bold 28px/32px Georgia,serif;color:#8a6208">Turfprint</h1>
<p style="margin:0 0 24px">${INSTRUCTION}</p>
<p style="margin:0 0 24px;padding:20px 0;border-radius:12px;background:#11241a;color:#f5c84c;font-size:34px;font-weight:bold;line-height:40px;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;font-size:14px;line-height:20px;color:#685c45">${FOOTNOTE}</p>
</div>
</body>
</html>`,
  };
}
