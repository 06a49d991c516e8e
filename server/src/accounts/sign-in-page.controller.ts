import { hash } from 'node:crypto';
import { Controller, Get, Header } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { APP_SIGN_IN_LINK } from '@noonwatt/core/contract';
import { RequiresAccess } from '../http/index.ts';

const SCRIPT = `document.querySelector('a').href = '${APP_SIGN_IN_LINK}?' + location.hash.slice(1);`;

const POLICY = `default-src 'none'; frame-ancestors 'none'; style-src 'unsafe-inline'; script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Noonwatt</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center;
    background: #1e40af; font: 17px/1.5 system-ui, sans-serif; }
  main { max-width: 20rem; margin: 16px; padding: 32px 24px; border-radius: 24px;
    background: #fff; color: #475569; text-align: center; }
  main::before { content: ''; display: inline-block; width: 48px; height: 48px;
    border-radius: 50%; background: #f59e0b; box-shadow: 0 0 0 8px #fef3c7; }
  h1 { margin: 16px 0 24px; font-size: 24px; color: #0f172a; }
  a { display: block; padding: 12px; border-radius: 12px; background: #1e40af;
    color: #fff; font-weight: 600; text-decoration: none; }
  p { margin: 24px 0 0; font-size: 15px; }
</style>
<main>
  <h1>Sign in to Noonwatt</h1>
  <a>Open the app</a>
  <p>Is the app on another device? Type the code from the e-mail there instead.</p>
</main>
<script>${SCRIPT}</script>
</html>`;

/**
 * Where a mailed link leads. Its secret is in the fragment, which never reaches
 * the server, so a mail scanner that opens the link spends nothing.
 */
@Controller()
export class SignInPageController {
  @Get('sign-in')
  @ApiOperation({ operationId: 'showSignInPage', tags: ['Anyone'] })
  @RequiresAccess('public')
  @Header('content-type', 'text/html; charset=utf-8')
  @Header('content-security-policy', POLICY)
  show(): string {
    return PAGE;
  }
}
