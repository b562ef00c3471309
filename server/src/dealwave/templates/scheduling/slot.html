<span class="slot-time" data-start="{{ slot.start_at }}" data-end="{{ slot.end_at }}">
  <strong data-day>{{ slot.day }}</strong>
  <span class="secondary" data-time-range>{{ slot.time_range }}</span>
</span>
