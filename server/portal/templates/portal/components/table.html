{# Focusable, so that a table wider than its card scrolls by keyboard. #}
<div class="table-scroll" role="group" aria-label="{{ label }}" tabindex="0">
  <table class="table">{{ content }}</table>
</div>
