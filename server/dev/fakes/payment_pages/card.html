{% extends "base.html" %}

{% macro render_field(id, label, autocomplete, placeholder, error) %}
<div>
  <label for="{{ id }}">{{ label }}</label>
  <input id="{{ id }}" inputmode="numeric" autocomplete="{{ autocomplete }}"
    placeholder="{{ placeholder }}" aria-errormessage="{{ id }}-error">
  <p id="{{ id }}-error" class="error" role="alert">{{ error }}</p>
</div>
{% endmacro %}

{% block content %}
<form novalidate>
  {{ render_field("number", "Card number", "cc-number", "1234 1234 1234 1234", "Check the card number.") }}
  <div class="columns">
    {{ render_field("expiry", "Expiry date", "cc-exp", "MM/YY", "Enter a future date.") }}
    {{ render_field("code", "Security code", "cc-csc", "123", "Enter 3 or 4 digits.") }}
  </div>
  <button id="pay">Pay {{ price }}</button>
  <div class="panel">
    <p class="hint">Test mode: no money moves. Fill in a test card:</p>
    <div class="choices">
      <button type="button" class="secondary" value="4242424242424242" data-outcome="approve">Approved</button>
      <button type="button" class="secondary" value="4000000000000002" data-outcome="decline">Declined</button>
      <button type="button" class="secondary" value="4000000000003220" data-outcome="challenge">Bank check</button>
    </div>
  </div>
</form>
<script>
  const form = document.querySelector("form");
  const inputs = [...form.querySelectorAll("input")];
  const testCards = [...form.querySelectorAll("[data-outcome]")];

  const getDigits = (input) => input.value.replace(/\D/g, "");

  const passesLuhnCheck = (digits) => {
    const terms = [...digits].reverse().map((digit, index) => digit * (1 + (index % 2)));
    return terms.reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0) % 10 === 0;
  };

  const isFutureExpiry = (digits) =>
    /^(0[1-9]|1[0-2])\d\d$/.test(digits) &&
    new Date(2000 + Number(digits.slice(2)), Number(digits.slice(0, 2))) > new Date();

  const FIELDS = {
    number: {
      formatDigits: (digits) => digits.slice(0, 19).replace(/(\d{4})(?=\d)/g, "$1 "),
      isValid: (digits) => digits.length >= 13 && passesLuhnCheck(digits),
    },
    expiry: {
      formatDigits: (digits) => digits.slice(0, 4).replace(/^(\d\d)(?=\d)/, "$1/"),
      isValid: isFutureExpiry,
    },
    code: {
      formatDigits: (digits) => digits.slice(0, 4),
      isValid: (digits) => digits.length >= 3,
    },
  };

  const setDigits = (input, digits) => {
    input.value = FIELDS[input.id].formatDigits(digits);
    input.removeAttribute("aria-invalid");
  };

  form.oninput = ({ target }) => setDigits(target, getDigits(target));

  for (const testCard of testCards) {
    testCard.onclick = () => {
      setDigits(form.elements.number, testCard.value);
      setDigits(form.elements.expiry, `12${(new Date().getFullYear() + 3) % 100}`);
      setDigits(form.elements.code, "123");
    };
  }

  form.onsubmit = (event) => {
    event.preventDefault();
    const invalidInputs = inputs.filter((input) => !FIELDS[input.id].isValid(getDigits(input)));
    if (invalidInputs.length > 0) {
      invalidInputs.forEach((input) => input.setAttribute("aria-invalid", "true"));
      invalidInputs[0].focus();
      return;
    }
    form.elements.pay.disabled = true;
    const testCard = testCards.find(({ value }) => value === getDigits(form.elements.number));
    const nonce = crypto.getRandomValues(new Uint32Array(3)).join("");
    const token = `${testCard?.dataset.outcome ?? "approve"}_${nonce}`;
    window.ReactNativeWebView.postMessage(JSON.stringify({ token }));
  };
</script>
{% endblock %}
